/** Model-written spellings of Bangladeshi names, as `Latin=Bengali`. */
function pairs(text) {
  return text.split(/[,\n]/).flatMap((pair) => (pair.trim() ? [pair.trim().split('=')] : []));
}

/** The sound rules are fitted to these. */
export const tunedNames = pairs(`
Rahim=রহিম, Karim=করিম, Zamal=জামাল, Shafiq=শফিক, Rofik=রফিক, Hossain=হোসেন, Hasan=হাসান
Rahman=রহমান, Ahmed=আহমেদ, Mahmud=মাহমুদ, Mamun=মামুন, Yusuf=ইউসুফ, Yasin=ইয়াসিন, Wahid=ওয়াহিদ
Anwar=আনোয়ার, Delwar=দেলোয়ার, Sarwar=সারোয়ার, Fayez=ফয়েজ, Joynal=জয়নাল, Ayesha=আয়েশা
Mia=মিয়া, Bhuiyan=ভূঁইয়া, Chowdhury=চৌধুরী, Sheikh=শেখ, Sarkar=সরকার, Mollah=মোল্লা
Howlader=হাওলাদার, Biswas=বিশ্বাস, Swapan=স্বপন, Barua=বড়ুয়া, Morol=মোড়ল, Jahangir=জাহাঙ্গীর
Shankar=শংকর, Singh=সিং, Sanjay=সঞ্জয়, Anjali=অঞ্জলি, Laxmi=লক্ষ্মী, Lokkhon=লক্ষ্মণ
Minakshi=মীনাক্ষী, Pragya=প্রজ্ঞা, Gyanendra=জ্ঞানেন্দ্র, Shyamal=শ্যামল, Jyoti=জ্যোতি
Surjo=সূর্য, Satya=সত্য, Krishna=কৃষ্ণ, Hridoy=হৃদয়, Ritu=ঋতু, Smriti=স্মৃতি, Ranjit=রঞ্জিৎ
Azhar=আজহার, Sobhan=সোবহান, Ishaq=ইসহাক, Farhad=ফরহাদ, Zahir=জহির, Shahid=শহীদ, Sohel=সোহেল
Shajahan=শাহজাহান, Abdullah=আব্দুল্লাহ, Nuruddin=নূর উদ্দিন, Salahuddin=সালাউদ্দিন
Jasim Uddin=জসীমউদ্দীন, Asaduzzaman=আসাদুজ্জামান, Habib Ullah=হাবিবুল্লাহ, Bacchu=বাচ্চু
Siddique=সিদ্দিক, Haque=হক, Quader=কাদের, Iqbal=ইকবাল, Tanvir=তানভীর, Parvin=পারভীন
Vikash=বিকাশ, Javed=জাবেদ, Ambia=আম্বিয়া, Abbas=আব্বাস, Akter=আক্তার, Khatun=খাতুন, Begum=বেগম
Fatema=ফাতেমা, Nasrin=নাসরিন, Momtaz=মমতাজ, Mustafa=মোস্তফা, Emran=ইমরান, Anamul=এনামুল
Osman=ওসমান, Beauty=বিউটি, Lovely=লাভলী, Ruby=রুবি, Salam=ছালাম, Selim=সেলিম, Chand=চাঁদ
Akhi=আঁখি, Bakshi=বকশি, Box=বক্স, Traders=ট্রেডার্স, Enterprise=এন্টারপ্রাইজ, Pharmacy=ফার্মেসি
Store=স্টোর, Brothers=ব্রাদার্স, General=জেনারেল, Al-Amin=আলামিন, Shah Alam=শাহআলম
Nurjahan=নূর জাহান, Md. Babul=মোহাম্মদ বাবুল, Muhammad Kabir=মোঃকবির, Mst Rina=মোছাঃ রিনা
Abdur Razzak=আঃ রাজ্জাক, Sk Faruk=শেখ ফারুক, Dr Bimal=ডাঃ বিমল, Syed=সৈয়দ, Uttam=উত্তম
Mosharraf=মোশাররফ, Abu Bakkar=আবুবকর, Nur Nobi=নুরনবী
`);

/** These only measure the rules. Fitting a rule to one of them would spoil the measure. */
export const heldOutNames = pairs(`
Alamgir=আলমগীর, Mizanur=মিজানুর, Shahadat=শাহাদাত, Tofazzal=তোফাজ্জল, Mushfiq=মুশফিক
Khorshed=খোরশেদ, Liakat=লিয়াকত, Showkat=শওকত, Touhid=তৌহিদ, Kawsar=কাউসার, Ferdous=ফেরদৌস
Rokeya=রোকেয়া, Sumaiya=সুমাইয়া, Jannatul=জান্নাতুল, Yeasmin=ইয়াসমিন, Jesmin=জেসমিন
Moyna=ময়না, Shefali=শেফালী, Jharna=ঝর্ণা, Josna=জ্যোৎস্না, Sandhya=সন্ধ্যা, Purnima=পূর্ণিমা
Saraswati=সরস্বতী, Bishwajit=বিশ্বজিৎ, Chakraborty=চক্রবর্তী, Bhattacharya=ভট্টাচার্য
Ghosh=ঘোষ, Saha=সাহা, Debnath=দেবনাথ, Karmakar=কর্মকার, Mondol=মণ্ডল, Pramanik=প্রামাণিক
Talukder=তালুকদার, Majumder=মজুমদার, Patwary=পাটোয়ারী, Khandaker=খন্দকার, Mridha=মৃধা
Bepari=ব্যাপারী, Munshi=মুন্সী, Gazi=গাজী, Akand=আকন্দ, Laskar=লস্কর, Chakma=চাকমা
Tripura=ত্রিপুরা, Mong=মং, Gomez=গোমেজ, Rozario=রোজারিও, Michael=মাইকেল, George=জর্জ
Ashraf=আশরাফ, Mahbub=মাহবুব, Mehedi=মেহেদী, Moazzem=মোয়াজ্জেম, Ziaul=জিয়াউল, Obaidul=ওবায়দুল
Wasim=ওয়াসিম, Younus=ইউনুস, Elias=ইলিয়াস, Ayub=আইয়ুব, Idris=ইদ্রিস, Imtiaz=ইমতিয়াজ
Iftekhar=ইফতেখার, Lutfor=লুৎফর, Mokhlesur=মোখলেছুর, Motaher=মোতাহার, Mazharul=মাজহারুল
Zulfiqar=জুলফিকার, Rezwan=রেজওয়ান, Rizvi=রিজভী, Sajjad=সাজ্জাদ, Ujjal=উজ্জ্বল, Biplob=বিপ্লব
Bidyut=বিদ্যুৎ, Shuvo=শুভ, Sourav=সৌরভ, Pankaj=পঙ্কজ, Gouranga=গৌরাঙ্গ, Khitish=ক্ষিতীশ
Akshay=অক্ষয়, Chanchal=চঞ্চল, Manju=মঞ্জু, Brishti=বৃষ্টি, Swarna=স্বর্ণা, Badhon=বাঁধন
Kanchan=কাঞ্চন, Himangshu=হিমাংশু, Nitai=নিতাই, Vishnu=বিষ্ণু, Jewel=জুয়েল, Sweety=সুইটি
Lucky=লাকী, Happy=হ্যাপি, Prince=প্রিন্স, Rocky=রকি, Lal Mia=লালমিয়া, Golam Mawla=গোলাম মাওলা
Giasuddin=গিয়াস উদ্দিন, Waliullah=অলি উল্লাহ, Kamruzzaman=কামরুজ্জামান, Mohiuddin=মহিউদ্দিন
Shamsunnahar=শামসুন নাহার, Mohd Harun=মোঃ হারুন, Bhandar=ভাণ্ডার, Hardware=হার্ডওয়্যার
Varieties=ভ্যারাইটিজ, Bastralay=বস্ত্রালয়
`);
