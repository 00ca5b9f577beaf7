import type { UseFormReturn } from 'react-hook-form';

import type { EditorValues, ParsedEditorValues } from '../../domain/editor/editorForm';

export type EditorForm = UseFormReturn<EditorValues, unknown, ParsedEditorValues>;
export type EditorControl = EditorForm['control'];
