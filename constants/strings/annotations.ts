export const ANNOTATION_STRINGS = {
  deleted: {
    bookmark: 'அடையாளம் நீக்கப்பட்டது',
    highlight: 'வண்ணம் நீக்கப்பட்டது',
    note: 'குறிப்பு நீக்கப்பட்டது',
  },
  highlightAndNoteDeleted: 'வண்ணமும் குறிப்பும் நீக்கப்பட்டன',
};
