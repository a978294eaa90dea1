import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { browserDeviceServices } from './browserDeviceServices';
import { addDragListeners } from './dragListeners';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root".');
}
addDragListeners();
createRoot(rootElement).render(<App deviceServices={browserDeviceServices} />);
