import { lazy } from 'react';
import { createBrowserRouter, Navigate } from 'react-router';

import { CrashPage } from './shell/CrashPage';
import { SessionGate } from './shell/SessionGate';

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      children: [
        // Outside SessionGate, because reps must be able to delete their account on the web too.
        { path: 'delete-account', Component: lazy(() => import('./account/DeleteAccountPage')) },
        {
          Component: SessionGate,
          children: [
            { index: true, Component: lazy(() => import('./overview/OverviewPage')) },
            { path: 'contacts', Component: lazy(() => import('./contacts/ContactsPage')) },
            { path: 'contacts/import', Component: lazy(() => import('./import/ImportPage')) },
            { path: 'team', Component: lazy(() => import('./team/TeamPage')) },
            { path: 'check-ins', Component: lazy(() => import('./checkIns/CheckInsPage')) },
            { path: 'reports', Component: lazy(() => import('./reports/ReportsPage')) },
            { path: 'finance', Component: lazy(() => import('./reports/FinancePage')) },
            { path: 'settings', Component: lazy(() => import('./account/SettingsPage')) },
            { path: '*', element: <Navigate to="/" replace /> },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
