type Book = [title: string, author: string, copyCount: number];

export const SEED_SHELVES: { category: string; location: string; books: Book[] }[] = [
  {
    category: 'Quran and tajwid',
    location: 'Hifz room',
    books: [
      ['Tajweed Rules of the Quran', 'Kareema Czerepinski', 4],
      ['The Clear Quran for Kids', 'Mustafa Khattab', 6],
      ['تحفة الأطفال', 'سليمان الجمزوري', 8],
      ['Way to the Quran', 'Khurram Murad', 2],
    ],
  },
  {
    category: 'Sirah and history',
    location: 'Main hall, shelf A',
    books: [
      ['The Sealed Nectar', 'Safiur Rahman Mubarakpuri', 3],
      ['Stories of the Prophets', 'Ibn Kathir', 5],
      ['Muhammad: His Life Based on the Earliest Sources', 'Martin Lings', 1],
      ['Companions of the Prophet', 'Abdul Wahid Hamid', 3],
      ['Lost Islamic History', 'Firas Alkhateeb', 2],
    ],
  },
  {
    category: 'Hadith and manners',
    location: 'Main hall, shelf B',
    books: [
      ['Forty Hadith', 'Imam an-Nawawi', 10],
      ['Riyad as-Salihin', 'Imam an-Nawawi', 2],
      ['Islamic Manners', 'Abd al-Fattah Abu Ghuddah', 3],
      ['Fortress of the Muslim', 'Sa’id al-Qahtani', 6],
    ],
  },
  {
    category: 'Arabic',
    location: 'Classroom 2',
    books: [
      ['Madinah Arabic Reader 1', 'V. Abdur Rahim', 12],
      ['Gateway to Arabic', 'Imran Alawiye', 6],
      ['قصص النبيين للأطفال', 'أبو الحسن الندوي', 4],
    ],
  },
  {
    category: 'Stories',
    location: 'Reading corner',
    books: [
      ['Golden Domes and Silver Lanterns', 'Hena Khan', 2],
      ['The Proudest Blue', 'Ibtihaj Muhammad', 1],
      ['Planet Omar: Accidental Trouble Magnet', 'Zanib Mian', 3],
      ['Amina’s Voice', 'Hena Khan', 1],
      ['Crescent Moons and Pointed Minarets', 'Hena Khan', 2],
    ],
  },
];
