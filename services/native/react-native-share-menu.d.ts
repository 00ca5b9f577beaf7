declare module 'react-native-share-menu' {
  interface Share {
    mimeType: string;
    data: string | string[] | null;
  }

  const ShareMenu: {
    getInitialShare(callback: (share: Share | null) => void): void;
  };
  export default ShareMenu;
}
