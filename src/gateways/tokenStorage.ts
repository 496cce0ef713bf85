export interface Credentials {
  token: string;
  memberId: string;
}

export interface TokenStorage {
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}
