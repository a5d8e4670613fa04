/** The headers of each field, in the form that `normalizeHeader` gives. */
const HEADERS = {
  name: 'name fullname client clientname customer customername guest guestname contactname 名前 お名前 氏名 顧客名 お客様名 客名 顧客 お客様 なまえ',
  givenName: 'firstname givenname 名',
  familyName: 'lastname familyname surname 姓 名字 苗字',
  phoneticName:
    'phoneticname phonetic reading pronunciation furigana kana ふりがな フリガナ よみがな ヨミガナ 読み仮名 読み よみ ヨミ かな カナ 氏名カナ 名前カナ',
  birthday: 'birthday birthdate dateofbirth dob bday born 誕生日 お誕生日 生年月日 バースデー',
  phoneNumber:
    'phonenumber phone phoneno telephone telephonenumber tel mobile mobilenumber mobilephone cell cellphone 電話番号 電話 携帯 携帯番号 携帯電話 携帯電話番号',
  drinks:
    'drinks drink favouritedrinks favouritedrink favoritedrinks favoritedrink 好きなお酒 好きな飲み物 好きなドリンク お酒 飲み物 ドリンク',
  topics: 'topics topic topicstoraise interests hobbies 話題 話したい話題 話したいこと トピック 趣味',
  warningNote:
    'warningnote warningnotes warning warnings caution allergy allergies 注意事項 注意 注意点 注意メモ アレルギー',
  notes: 'notes note memo memos comments comment remarks メモ 備考 ノート コメント',
};

export type ClientField = keyof typeof HEADERS;

/** The index of the column that holds each field. */
export type ColumnIndexes = Partial<Record<ClientField, number>>;

const FIELDS_BY_HEADER = new Map(
  Object.entries(HEADERS).flatMap(([field, headers]) =>
    headers.split(' ').map((header) => [header, field as ClientField] as const),
  ),
);
const MAX_HEADER_LENGTH = 100;

/** Ignores case, character width, spaces and punctuation. */
function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[\s_\-.:*#'’()※\u200b]/g, '');
}

/** A remark in brackets counts only where it names another field: `氏名(カナ)`, but not `Phone (work)`. */
function findField(cell: string): ClientField | undefined {
  if (cell.length > MAX_HEADER_LENGTH) return undefined;
  const [label, remark = ''] = cell.normalize('NFKC').split(/[([]/);
  const field =
    FIELDS_BY_HEADER.get(normalizeHeader(label + remark)) ?? FIELDS_BY_HEADER.get(normalizeHeader(label));
  const isReading = FIELDS_BY_HEADER.get(normalizeHeader(remark)) === 'phoneticName';
  return field === 'name' && isReading ? 'phoneticName' : field;
}

/** Tells whether `cell` is a name header that no client could be called, unlike `Guest` or `お客様`. */
export function isExplicitNameHeader(cell: string): boolean {
  if (cell.length > MAX_HEADER_LENGTH) return false;
  const header = normalizeHeader(cell.normalize('NFKC'));
  return FIELDS_BY_HEADER.get(header) === 'name' && /name|名|なまえ/.test(header);
}

/** Returns undefined when `cells` has no name column. Of two columns for one field, the first is used. */
export function matchHeader(cells: string[]): ColumnIndexes | undefined {
  const indexes: ColumnIndexes = {};
  cells.forEach((cell, index) => {
    const field = findField(cell);
    if (field) indexes[field] ??= index;
  });
  const { givenName, familyName, ...otherIndexes } = indexes;
  if (indexes.name !== undefined) return otherIndexes;
  return givenName === undefined && familyName === undefined ? undefined : indexes;
}
