export default { deviceName: 'Test phone' };
