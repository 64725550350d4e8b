export const RunwayScreen = () => null;
