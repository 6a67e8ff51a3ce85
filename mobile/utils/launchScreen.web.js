export const hideLaunchScreen = () => document.getElementById("launch")?.remove();

/** The invitation that came with the page, if one did. */
export const launchInvitation = JSON.parse(
  document.querySelector("[data-invitation]")?.dataset.invitation ?? null,
);
