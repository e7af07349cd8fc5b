import type { reports as english } from '../en/reports';
import type { Arabic } from '../types';

export const reports: Arabic<typeof english> = {};
