// Browsers no longer tell the device's model or its system's true version.
export const deviceName = `${navigator.userAgentData?.platform || navigator.platform} browser`;
