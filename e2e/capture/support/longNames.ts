import pg from 'pg';

/** What the `extreme` dataset has in place of the demo's names. */
export const longNames = {
  'Sahyog Farmer Producer Co.': 'श्री सिद्धिविनायक सहयोग शेतकरी उत्पादक कंपनी लिमिटेड',
  'Anita Deshmukh': 'अनिता विश्वासराव देशमुख-इनामदार',
  'Prakash Jagtap': 'प्रकाश ज्ञानेश्वर जगताप-पाटील',
  'Sagar Bhosale': 'सागर बाळासाहेब भोसले-निंबाळकर',
  'Meena Kulkarni': 'मीनाक्षी चंद्रशेखर कुलकर्णी',
  'Imran Shaikh': 'Mohammed Imran Abdul Rashid Shaikh',
  'Shirur warehouse': 'शिरूर मध्यवर्ती शेतमाल साठवण गोदाम क्रमांक २',
  'Narayangaon warehouse': 'नारायणगाव कृषी उत्पन्न बाजार समिती गोदाम',
  'Shirur yard': 'शिरूर बाजार समिती मुख्य आवार',
  'Bhima Agro Foods': 'भीमाशंकर ॲग्रो फूड प्रोसेसिंग प्रायव्हेट लिमिटेड',
  'Sahyadri Traders': 'Sahyadri Agricultural Commodity Traders LLP',
  'Dilip Kadam': 'दिलीप रघुनाथराव कदम-देशमुख',
  'Canal plot': 'कालव्याजवळचा वडिलोपार्जित मोठा मळा',
  'Well field': 'जुन्या विहिरीजवळचे खालचे वावर',
  Nighoj: 'निघोज (कुंडमाऊली वस्ती)',
  Ranjangaon: 'रांजणगाव गणपती (खेडकर वस्ती)',
  Wheat: 'गहू (शरबती लोकवन)',
  Soybean: 'सोयाबीन (फुले संगम बियाणे)',
  Onion: 'उन्हाळी गावरान कांदा',
  Maize: 'मका',
  Patil: 'ज्ञानेश्वर पाटील-निंबाळकर',
  Jadhav: 'बाळासाहेब जाधव-इनामदार',
  Shinde: 'Chandrashekhar Shinde-Sarkar',
  Pawar: 'विश्वासराव पवार',
  Gaikwad: 'पुरुषोत्तम गायकवाड',
  Chavan: 'Venkatanarasimha Chavan',
};

const LIST_TEXT_COLUMNS = `
  SELECT table_name, column_name, data_type FROM information_schema.columns
  WHERE table_schema = 'public' AND data_type IN ('text', 'jsonb') AND is_generated = 'NEVER'`;

/** Replaces the names in every text and JSON column, because receipts, trips and the audit log hold copies. */
export async function applyLongNames(client) {
  // Disables the triggers, which protect issued values and would audit each replacement.
  await client.query('SET session_replication_role = replica');
  for (const { table_name, column_name, data_type } of (await client.query(LIST_TEXT_COLUMNS)).rows) {
    const column = pg.escapeIdentifier(column_name);
    const replacedText = Object.entries(longNames).reduce(
      (text, names) => `replace(${text}, ${names.map(pg.escapeLiteral).join(', ')})`,
      `${column}::text`,
    );
    await client.query(
      `UPDATE ${pg.escapeIdentifier(table_name)} SET ${column} = ${replacedText}::${data_type}`,
    );
  }
}
