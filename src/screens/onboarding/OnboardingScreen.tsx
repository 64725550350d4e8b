export const OnboardingScreen = () => null;
