import { PricesForm } from '../../../../components/prices/PricesForm';
import { editorScreen } from '../../../../components/editor/editor-screen';

export default editorScreen(PricesForm);
