export class FakePushGateway {}

export const fakePush = new FakePushGateway();
