import './global.css'
import { QueryClientProvider } from '@tanstack/react-query'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { createBrowserRouter } from 'react-router'
import { RouterProvider } from 'react-router/dom'
import { createQueryClient } from './api/queryClient'
import { routes } from './routes'
import { Toasts } from './shell/Toasts'

const rootElement = document.getElementById('root')
if (!rootElement) throw new Error('index.html has no element with id "root".')

const router = createBrowserRouter(routes, { basename: '/dashboard' })

createRoot(rootElement).render(
  <StrictMode>
    <QueryClientProvider client={createQueryClient()}>
      <RouterProvider router={router} />
      <Toasts />
    </QueryClientProvider>
  </StrictMode>,
)
