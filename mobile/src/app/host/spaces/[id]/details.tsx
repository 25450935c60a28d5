import { DetailsForm } from '../../../../components/editor/DetailsForm';
import { editorScreen } from '../../../../components/editor/editor-screen';

export default editorScreen(DetailsForm);
