export function ActiveCampaignsSection(): null {
  return null;
}
