import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  useAnimatedRef,
} from 'react-native-reanimated';

import { DeviceServicesContext } from '../../contexts/DeviceServicesContext';
import { ToastContext } from '../../contexts/ToastContext';
import { createTestServices } from '../../dev/standIns/createTestServices';
import { createEditorValues } from '../../domain/editor/editorForm';
import { createEmptyDraft, createStepDraft } from '../../domain/recipes/recipeDraft';
import { RowListField } from './RowListField';

// Sortable passes dependency arrays that only the web uses, and Jest has no native scroll view for it
// to observe. Reanimated warns about both.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
jest.useFakeTimers();

const { services } = createTestServices();
const showToast = jest.fn();

function StepList() {
  const steps = ['Mix', 'Knead', 'Bake'].map(text => createStepDraft(text));
  const form = useForm({ defaultValues: createEditorValues({ ...createEmptyDraft(), steps }) });
  const scrollViewRef = useAnimatedRef();
  return (
    <GestureHandlerRootView>
      <DeviceServicesContext value={services}>
        <ToastContext value={showToast}>
          <Animated.ScrollView ref={scrollViewRef}>
            <RowListField form={form} listName="steps" scrollViewRef={scrollViewRef} />
          </Animated.ScrollView>
        </ToastContext>
      </DeviceServicesContext>
    </GestureHandlerRootView>
  );
}

test.each([
  ['Reorder Knead', 'moveUp', ['Knead', 'Mix', 'Bake']],
  ['Reorder Knead', 'moveDown', ['Mix', 'Bake', 'Knead']],
  ['Reorder Mix', 'moveUp', ['Mix', 'Knead', 'Bake']],
])('the screen reader action on "%s", %s, gives %j', async (label, actionName, expected) => {
  await render(<StepList />);

  await fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(screen.getAllByLabelText(/^Step \d$/).map(input => input.props.value)).toEqual(expected);
});
