import { StyleSheet } from 'react-native';

export const shadows = StyleSheet.create({
  card: { boxShadow: '0 2px 8px rgba(33, 24, 20, 0.06)' },
  floating: { boxShadow: '0 6px 20px rgba(33, 24, 20, 0.16)' },
});
