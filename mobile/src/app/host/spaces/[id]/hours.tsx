import { HoursForm } from '../../../../components/hours/HoursForm';
import { editorScreen } from '../../../../components/editor/editor-screen';

export default editorScreen(HoursForm);
