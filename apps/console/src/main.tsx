import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { Console } from './frame/Console';
import { queryClient } from './services/api';
import { applyPalettes } from './theme';

applyPalettes();

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <Console />
  </QueryClientProvider>
);
