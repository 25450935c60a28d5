import { Closures } from '../../../../components/closures/Closures';
import { editorScreen } from '../../../../components/editor/editor-screen';

export default editorScreen(Closures);
