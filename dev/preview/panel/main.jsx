import {createRoot} from 'react-dom/client';
import {PreviewPage} from './PreviewPage.jsx';

createRoot(document.getElementById('root')).render(
  <PreviewPage apiUrl={import.meta.env.VITE_API_URL} />,
);
