export const SETTINGS_STRINGS = {
  listeningGroup: 'கேட்டல்',
  dataGroup: 'உங்கள் தரவு',
  backup: 'காப்புப் பிரதி எடு',
  backupDescription: 'குறிப்புகள், அட்டைகள், பதக்கங்கள்',
  restore: 'மீட்டெடு',
  restoreDescription: 'முன்பு சேமித்த கோப்பிலிருந்து',
  privacyGroup: 'தனியுரிமை',
  appGroup: 'செயலி',
};

export const ANALYTICS_STRINGS = {
  title: 'பயன்பாட்டுப் புள்ளிவிவரம்',
  optedOut: 'இப்போது எதுவும் அனுப்பப்படாது. இயக்கினால், செயலியை வெளியிட்டவருக்கு இவை மட்டும் செல்லும்:',
  optedIn: 'செயலியை வெளியிட்டவருக்கு இவை மட்டும் அனுப்பப்படுகின்றன:',
  events: {
    article_completed: 'படித்து முடித்த கட்டுரையின் பிரிவு',
    quiz_finished: 'முடித்த சவாலின் வகையும் மதிப்பெண்ணும்',
    review_finished: 'பயிற்சி செய்த அட்டைகளின் எண்ணிக்கை',
    share_card_created: 'பட அட்டைக்குத் தேர்ந்தெடுத்த பின்னணி',
    report_created: 'அறிக்கை எத்தனை நாள்களுக்கானது',
  },
  neverSent: 'உங்கள் பெயரோ, கைப்பேசியின் அடையாள எண்ணோ, நீங்கள் எழுதிய அல்லது தேர்ந்தெடுத்த வரிகளோ அனுப்பப்படாது.',
};

const REGION_NAMES: Partial<Record<string, string>> = {
  IN: 'இந்தியா',
  LK: 'இலங்கை',
  MY: 'மலேசியா',
  SG: 'சிங்கப்பூர்',
};

export const VOICE_STRINGS = {
  title: 'தமிழ்க் குரல்',
  voiceGroup: 'குரல்',
  rateGroup: 'வாசிக்கும் வேகம்',
  regionNames: REGION_NAMES,
  searching: 'குரல்களைத் தேடுகிறது',
  notInstalled: 'நிறுவப்படவில்லை',
  requiresNetwork: 'இணையம் தேவை',
  sampleText: 'வணக்கம்! கட்டுரைகளை இந்தக் குரலில், இந்த வேகத்தில் கேட்கலாம்.',
  playSample: 'கேட்டுப் பார்',
  stopSample: 'நிறுத்து',
  sampleFailed:
    'இந்தக் குரல் ஒலிக்கவில்லை. வேறு குரலைத் தேர்ந்தெடுங்கள், அல்லது இதைக் கைப்பேசியில் பதிவிறக்குங்கள்.',
  showInstallSteps: 'குரலைப் பதிவிறக்கும் வழி',
  formatVoiceNumber: (voiceNumber: number): string => `குரல் ${voiceNumber}`,
};
