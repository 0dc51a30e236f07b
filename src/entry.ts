// Styles must be configured before any route creates a style sheet.
import './ui/configure-styles';
import './features/shell/configure-router';
import 'expo-router/entry';
