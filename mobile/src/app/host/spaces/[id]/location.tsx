import { LocationForm } from '../../../../components/editor/LocationForm';
import { editorScreen } from '../../../../components/editor/editor-screen';

export default editorScreen(LocationForm);
