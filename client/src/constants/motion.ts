export const SPRING_CONFIG = { damping: 15, stiffness: 180, mass: 0.8 };
