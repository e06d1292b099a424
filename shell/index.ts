import '@concierge/client/background';
import 'expo-router/entry';
