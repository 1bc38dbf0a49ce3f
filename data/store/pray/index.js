import creating from './creating';
import library from './library';
import opens from './opens';

export default [library, opens, creating];
