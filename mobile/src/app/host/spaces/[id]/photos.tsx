import { PhotosEditor } from '../../../../components/editor/PhotosEditor';
import { editorScreen } from '../../../../components/editor/editor-screen';

export default editorScreen(PhotosEditor);
