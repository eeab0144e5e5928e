export const LANDSCAPE = { width: 1180, height: 820 };
export const PORTRAIT = { width: 820, height: 1180 };
export const PHONE = { width: 390, height: 844 };

export const OUTCROP = { latitude: 38.73412, longitude: -109.5221, accuracy: 4 };
