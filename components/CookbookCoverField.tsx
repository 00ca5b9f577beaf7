import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { Button } from './Button';
import { ControlLabel } from './ControlLabel';
import { PhotoProblemNotice } from './PhotoProblemNotice';
import { RecipeImage } from './RecipeImage';
import { TextButton } from './TextButton';

interface CookbookCoverFieldProps {
  coverUrl: string | null;
  onChange: (coverUrl: string | null) => void;
}

export function CookbookCoverField({ coverUrl, onChange }: CookbookCoverFieldProps): ReactElement {
  const { pickPhoto, isPicking, problem } = usePhotoPicker(coverUrl, onChange);
  return (
    <View>
      <ControlLabel>Cover (optional)</ControlLabel>
      <View className="flex-row flex-wrap items-center gap-3">
        {coverUrl !== null && (
          <RecipeImage
            recipe={{ title: '', imageUrl: coverUrl }}
            className="size-16 rounded-input"
          />
        )}
        <Button
          variant="secondary"
          size="compact"
          icon={ImagePlus}
          label={coverUrl ? 'Change' : 'Choose a photo'}
          isLoading={isPicking}
          onPress={pickPhoto}
        />
        {coverUrl !== null && <TextButton label="Remove" onPress={() => onChange(null)} />}
      </View>
      <PhotoProblemNotice problem={problem} className="mt-3" />
    </View>
  );
}
