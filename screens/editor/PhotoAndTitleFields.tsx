import clsx from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { PhotoProblemNotice } from '../../components/PhotoProblemNotice';
import { RecipeImage } from '../../components/RecipeImage';
import { Spinner } from '../../components/Spinner';
import type { RecipeDraft } from '../../domain/recipes/recipeDraft';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { FormTextField } from './FormTextField';
import { SourceLine } from './SourceLine';
import type { EditorControl } from './types';
import { useIsTitleStacked } from './useIsTitleStacked';

interface PhotoAndTitleFieldsProps {
  control: EditorControl;
  initialDraft: RecipeDraft;
}

export function PhotoAndTitleFields({
  control,
  initialDraft,
}: PhotoAndTitleFieldsProps): ReactElement {
  const { value: imageUrl, onChange } = useController({ control, name: 'imageUrl' }).field;
  const [title, mealTypes] = useWatch({ control, name: ['title', 'mealTypes'] });
  const { pickPhoto, isPicking, problem } = usePhotoPicker(imageUrl, onChange);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isStacked = useIsTitleStacked(title);

  const menuItems: MenuItem[] = [
    { label: 'Choose from library', icon: Images, onPress: pickPhoto },
  ];
  if (initialDraft.imageUrl && imageUrl !== initialDraft.imageUrl) {
    const onPress = () => onChange(initialDraft.imageUrl);
    menuItems.push({ label: 'Use original photo', icon: Undo2, onPress });
  }
  if (imageUrl) {
    const onPress = () => onChange(null);
    menuItems.push({ label: 'Remove photo', icon: Trash2, isDestructive: true, onPress });
  }

  return (
    <View>
      <View className={clsx('gap-grid', !isStacked && 'flex-row')}>
        <Pressable
          role="button"
          aria-label={imageUrl ? 'Change photo' : 'Add photo'}
          aria-busy={isPicking}
          disabled={isPicking}
          onPress={menuItems.length > 1 ? () => setIsMenuOpen(true) : pickPhoto}
          className={clsx('active:opacity-70', !isStacked && 'self-start')}
        >
          <RecipeImage
            recipe={{ title, imageUrl, mealTypes }}
            size={isStacked ? 'display' : 'thumbnail'}
            className={clsx('rounded-card', isStacked ? 'h-36 w-full' : 'size-[104px]')}
          />
          <View className="absolute -bottom-1.5 -right-1.5 size-9 items-center justify-center rounded-full border border-border bg-surface">
            {isPicking ? <Spinner /> : <Icon icon={Camera} size={17} />}
          </View>
        </Pressable>
        <View className={clsx(!isStacked && 'flex-1')}>
          <FormTextField
            control={control}
            name="title"
            label="Title"
            isLabelHidden
            placeholder="Recipe title"
            fontClassName="font-display-bold text-section"
            multiline
            scrollEnabled={false}
            autoCapitalize="words"
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
          {initialDraft.sourceUrl ? <SourceLine sourceUrl={initialDraft.sourceUrl} /> : null}
        </View>
      </View>
      <PhotoProblemNotice problem={problem} className="mt-4" />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Photo"
        items={menuItems}
      />
    </View>
  );
}
