import { formatCount } from '@/constants/strings/common';

export const ANNOTATION_STRINGS = {
  kindFilter: 'வகை',
  kindNames: { all: 'எல்லாம்', bookmark: 'அடையாளம்', highlight: 'வண்ணம்', note: 'குறிப்பு' },
  search: 'குறிப்புகளில் தேடுக',
  filterByArticle: 'கட்டுரை வாரியாகப் பார்',
  allArticles: 'எல்லாக் கட்டுரைகளும்',
  clearArticleFilter: 'எல்லாக் கட்டுரைகளையும் காட்டு',
  emptyTitle: 'இன்னும் குறிப்புகள் இல்லை',
  emptyMessage: 'படிக்கும்போது ஒரு சொல்லை அழுத்திப் பிடித்தால் வண்ணமிடலாம்; குறிப்பும் எழுதலாம்.',
  noResultsTitle: 'எதுவும் கிடைக்கவில்லை',
  noResultsMessage: 'தேடும் சொல்லையோ வகையையோ மாற்றிப் பாருங்கள்.',
  clearFilters: 'எல்லாவற்றையும் காட்டு',
  passageRemoved: 'இந்த வரிகள் இப்போது கட்டுரையில் இல்லை.',
  deleteLabels: {
    bookmark: 'அடையாளத்தை நீக்கு',
    highlight: 'வண்ணத்தை நீக்கு',
    note: 'குறிப்பை நீக்கு',
  },
  deleted: {
    bookmark: 'அடையாளம் நீக்கப்பட்டது',
    highlight: 'வண்ணம் நீக்கப்பட்டது',
    note: 'குறிப்பு நீக்கப்பட்டது',
  },
  highlightAndNoteDeleted: 'வண்ணமும் குறிப்பும் நீக்கப்பட்டன',
  newNote: 'புதிய குறிப்பு',
  editNote: 'குறிப்பைத் திருத்து',
  noteField: 'உங்கள் குறிப்பு',
  notePlaceholder: 'இதைப் பற்றி என்ன நினைக்கிறீர்கள்?',
  shareTooLong: 'இவ்வளவையும் ஒரே முறையில் பகிர முடியாது. எண்ணிக்கையைக் குறைத்துப் பகிருங்கள்.',
  shareFailed: 'பகிர முடியவில்லை. மீண்டும் முயலுங்கள்.',
  formatEntryCount: (count: number): string => formatCount(count, 'பதிவு', 'பதிவுகள்'),
};
