export const CAPTURE_ERROR_MESSAGES = {
  image_unreadable: "That photo could not be read. Try another, or free up some space.",
  video_unreadable: "That video could not be read. Try another.",
  picker_failed: "This phone could not open that. If it is kept online, download it first.",
  print_failed: "This phone could not print that. Try again, or share it instead.",
};
