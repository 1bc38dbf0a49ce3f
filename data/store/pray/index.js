import creating from './creating';
import library from './library';
import opens from './opens';
import {stockingSaga} from './stocking';

export default [{...library, saga: stockingSaga}, opens, creating];
