export default function CampaignsScreen(): null {
  return null;
}
