import { loadVideo } from "./browserMedia.js";

/** Opens a file input, which Playwright answers through its "filechooser" event. */
function chooseFiles({ types, multiple = false }) {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: types.join(","), multiple });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function describeFile(file) {
  return { uri: URL.createObjectURL(file), name: file.name, size_bytes: file.size };
}

async function describeMediaFile(file) {
  const description = describeFile(file);
  const isVideo = file.type.startsWith("video/");
  return {
    ...description,
    kind: isVideo ? "video" : "photo",
    content_type: file.type,
    duration_s: isVideo ? (await loadVideo(description.uri)).duration : null,
    exif: null,
  };
}

export const documentPicker = {
  async pickFile({ types = [] } = {}) {
    const [file] = await chooseFiles({ types });
    return file ? describeFile(file) : null;
  },
};

export const imagePicker = {
  async pickMedia({ limit = 1, includeVideos = false } = {}) {
    const types = includeVideos ? ["image/*", "video/*"] : ["image/*"];
    return Promise.all((await chooseFiles({ types, multiple: limit > 1 })).map(describeMediaFile));
  },
};
