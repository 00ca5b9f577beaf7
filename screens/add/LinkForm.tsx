import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SheetScrollView } from '../../components/SheetScrollView';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { findLink } from '../../domain/links/findLink';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OtherWaysCard } from './OtherWaysCard';
import type { AddFlow } from './useAddFlow';

export function LinkForm({ flow }: { flow: AddFlow }): ReactElement {
  const { clipboard } = useDeviceServices();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function submitLink(): void {
    const url = findLink(text);
    if (url) {
      flow.startImport({ source: { type: 'link', url } });
    } else {
      setErrorMessage('Enter a link that starts with http:// or https://.');
    }
  }

  async function pasteLink(): Promise<void> {
    const url = findLink(await clipboard.getText());
    if (!url) {
      setErrorMessage('There’s no link to paste. Copy the recipe’s link first.');
    } else if (isOnline) {
      flow.startImport({ source: { type: 'link', url } });
    } else {
      changeText(url);
    }
  }

  return (
    <SheetScrollView>
      {!isOnline && <Notice icon={CloudOff} message="You’re offline. Will import when online." />}
      <TextField
        label="Recipe link"
        isLabelHidden
        placeholder="Recipe link"
        icon={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitLink}
        errorMessage={errorMessage}
        trailing={<TextButton label="Paste link" className="pr-2.5" onPress={pasteLink} />}
      />
      <Button
        label={isOnline ? 'Import recipe' : 'Save for later'}
        onPress={submitLink}
        className="mb-1"
      />
      <OtherWaysCard flow={flow} />
    </SheetScrollView>
  );
}
