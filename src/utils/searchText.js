const foldText = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();

/** Projects whose title or artist has every word, ignoring case and accents. */
export const filterProjects = (projects, query) => {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return projects;
  }
  return projects.filter(({title, artist}) => {
    const text = foldText(`${title} ${artist}`);
    return words.every(word => text.includes(word));
  });
};
