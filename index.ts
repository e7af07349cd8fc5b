import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/adapters/native';
import { createApp } from '@/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set.');

registerRootComponent(createApp(apiUrl, nativeAdapters));
