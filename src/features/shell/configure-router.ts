import { router } from 'expo-router';

// A new screen is rendered in slices, and the old one answers touches until it is ready. Set before the router mounts.
router.setTransitionMode('always');
