import './parts/loadFonts';
import '@concierge/client/background';
import 'expo-router/entry';
