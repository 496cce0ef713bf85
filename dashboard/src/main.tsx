import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/800.css';
import './styles/base.css';
import './styles/layout.css';
import './styles/controls.css';
import './styles/content.css';
import './styles/narrow.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { Toaster } from 'sonner';

import { queryClient } from './api/client';
import { applyPreferences } from './preferences';
import { router } from './router';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id=root');

void applyPreferences().then(() =>
  createRoot(rootElement).render(
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
      <Toaster position="bottom-center" toastOptions={{ className: 'toast' }} />
    </QueryClientProvider>,
  ),
);
