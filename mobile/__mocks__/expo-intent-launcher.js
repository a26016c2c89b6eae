module.exports = { startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) };
