import {createRoot} from 'react-dom/client';
import {getRootElement} from '../browser/getRootElement';
import {PreviewPage} from './PreviewPage';

createRoot(getRootElement()).render(<PreviewPage />);
