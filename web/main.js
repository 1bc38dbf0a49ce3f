import {startWorker} from '../data/device/browser/storageWorker';
import './page.css';

// SQLite starts in its own thread while the app's script is read and run.
// The app asks again, and is told of a failure then.
startWorker().catch(() => {});
import('./runApp');
