import { create } from 'zustand';

import { resetOnSessionChange } from './session';

export const useCallStore = create(() => ({ isCallActive: false, isSheetDismissed: false }));

resetOnSessionChange(useCallStore);
