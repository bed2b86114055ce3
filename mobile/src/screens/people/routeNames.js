export const PEOPLE_ROUTES = {
  Member: "Member",
  Invite: "Invite",
  InvitationCode: "InvitationCode",
};
