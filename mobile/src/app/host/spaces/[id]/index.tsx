import { EditorHub } from '../../../../components/editor/EditorHub';
import { editorScreen } from '../../../../components/editor/editor-screen';

export default editorScreen(EditorHub);
