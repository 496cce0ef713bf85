// Comma-separated header words in English, Spanish, French, German, Portuguese, Italian, Hindi,
// Chinese, Japanese and Arabic. Case, accents, spaces and punctuation are ignored in matching.
import type { CsvField } from './fields';

export const HEADER_SYNONYMS: Record<CsvField, string> = {
  firstName: `first name, first, given name, forename, fname, primer nombre, nombre de pila, prénom,
    vorname, primeiro nome, nome próprio, nome di battesimo, पहला नाम, प्रथम नाम, 名, 名字,
    الاسم الأول, الاسم الشخصي`,
  lastName: `last name, last, family name, surname, lname, apellido, apellidos, primer apellido,
    segundo apellido, apellido paterno, apellido materno, nom de famille, nachname, familienname,
    sobrenome, último nome, cognome, उपनाम, अंतिम नाम, कुलनाम, सरनेम, 姓, 姓氏, 苗字, اسم العائلة,
    الاسم الأخير`,
  fullName: `name, full name, display name, first and last name, contact, contact person, customer,
    client, nombre, nombres, nombre completo, nombre y apellido, nombre y apellidos,
    nombre para mostrar, contacto, cliente, nom, nom complet, nom et prénom, nom à afficher,
    vollständiger name, anzeigename, ansprechpartner, kontakt, kunde, nome, nome completo, contato,
    nome e cognome, nominativo, nome visualizzato, नाम, पूरा नाम, 姓名, 全名, 联系人, 名称, 显示名称,
    氏名, 名前, お名前, 表示名, 顧客名, اسم, الاسم, الاسم الكامل`,
  phone: `phone, phones, telephone, tel, ph, mobile, mob, cell, cellular, landline, direct dial,
    direct line, contact number, contact no, whatsapp, teléfono, teléfonos, tlf, tfno, móvil,
    celular, portable, gsm, telefon, mobil, handy, festnetz, rufnummer, hauptnummer, telefone,
    fone, telemóvel, cellulare, फ़ोन, मोबाइल, दूरभाष, टेलीफ़ोन, संपर्क नंबर, 电话, 手机, 移动电话,
    联系方式, 座机, 電話, 携帯, 会社電話, هاتف, الهاتف, جوال, الجوال, محمول, المحمول, موبايل,
    الموبايل`,
  extension: `extension, ext, phone extension, phone ext, durchwahl, ramal, interno, एक्सटेंशन, 分机,
    内線, تحويلة`,
  email: `email, emails, mail, correo, correo electrónico, courriel, mél, adresse de messagerie,
    adresse électronique, correio eletrônico, posta elettronica, ईमेल, 邮箱, 电子邮箱, 邮件, 电子邮件,
    メール, 電子メール, Eメール, بريد إلكتروني, البريد الإلكتروني, البريد, إيميل, الإيميل`,
  company: `company, co, organization, organisation, org, account, employer, business name,
    associated company, empresa, compañía, organización, cuenta, razón social, société, entreprise,
    compte, raison sociale, firma, firmenname, unternehmen, unternehmensname, organização, conta,
    azienda, società, organizzazione, ragione sociale, कंपनी, संगठन, 公司, 单位, 工作单位, 组织, 会社,
    組織, 企業, 勤務先, 取引先, شركة, الشركة, المؤسسة`,
  address: `address, addr, street, dirección, domicilio, calle, adresse, rue, anschrift, straße,
    endereço, morada, rua, logradouro, indirizzo, via, पता, सड़क, 地址, 街道, 住所, 番地, 町名, عنوان,
    العنوان, الشارع`,
  city: `city, town, locality, suburb, ciudad, localidad, población, municipio, ville, commune,
    stadt, ort, wohnort, cidade, città, comune, शहर, 城市, 市, 市县, 市区町村, 市区郡, مدينة, المدينة`,
  region: `state, st, province, region, estado, provincia, bundesland, kanton, uf, regione, राज्य,
    省, 省份, 省市自治区, 都道府県, المنطقة, المحافظة, الولاية`,
  postalCode: `zip, zip code, postal code, postcode, pin code, código postal, cp, code postal, plz,
    postleitzahl, cep, cap, codice postale, पिन कोड, डाक कोड, 邮编, 邮政编码, 郵便番号,
    الرمز البريدي`,
  country: `country, country/region, país, país o región, país/región, país/região, pays,
    pays/région, land, land/region, paese, nazione, देश, 国家, 国家/地区, 国, 国/地域, الدولة, البلد`,
  stage: `stage, lifecycle stage, etapa, étape, phase, estágio, fase, चरण, 阶段, ステージ, المرحلة`,
  tags: `tag, tags, label, labels, category, categories, groups, group membership, etiqueta,
    etiquetas, categorías, étiquettes, libellés, kategorien, schlagwörter, marcadores, etichette,
    categorie, टैग, लेबल, 标签, 类别, タグ, ラベル, 分類, الوسوم, العلامات, التصنيفات`,
  notes: `note, notes, comment, comments, description, remarks, memo, nota, notas, comentarios,
    observaciones, descripción, remarques, commentaire, commentaires, notiz, notizen, bemerkung,
    bemerkungen, kommentar, beschreibung, observações, anotações, descrição, commenti, descrizione,
    नोट, नोट्स, टिप्पणी, टिप्पणियाँ, विवरण, 备注, 附注, 描述, メモ, 備考, 説明, ملاحظات, الملاحظات,
    الوصف`,
  dnc: `dnc, dnc status, dnc flag, dnd, do not call, don't call, do not phone, do not contact,
    opt out, opted out, call opt out, no llamar, ne pas appeler, nicht anrufen, não ligar,
    não chamar, non chiamare, कॉल न करें, 请勿致电, 谢绝来电, 禁止呼叫, 電話拒否, 電話禁止, 発信禁止,
    عدم الاتصال, ممنوع الاتصال`,
};

/** Full-name headers that mean the company if another column names the person. */
export const CUSTOMER_HEADERS = 'customer, customer name, client, client name, cliente, kunde';

/** Words that can accompany any field, as in "Person - Name" or "Nom du client". */
export const GENERAL_QUALIFIERS = `person, contact, customer, client, lead, value, primary, main,
  contacto, cliente, principal, kontakt, kunden, primäre, haupt, contato, contatto, principale, de,
  del, della, dell, la, l, du, do, da, di, ग्राहक, संपर्क, का, 客户, 联系人, 联系, 主要, 顧客, 担当者,
  العميل`;

/** Words that tell a contact's phones, emails or addresses apart, by the location they mean. */
export const LOCATION_QUALIFIERS = {
  work: `work, business, office, corporate, trabajo, oficina, bureau, travail, professionnel,
    professionnelle, arbeit, arbeits, geschäftlich, dienstlich, büro, trabalho, comercial, lavoro,
    ufficio, कार्यालय, 工作, 商务, 办公, 勤務先, 会社, العمل`,
  home: `home, personal, private, casa, particular, domicile, personnel, personnelle, privé, privat,
    residencial, pessoal, abitazione, personale, घर, 住宅, 家庭, 自宅, المنزل`,
  mailing: 'mailing, correspondencia, correo, 邮寄, 郵送先',
  billing: 'billing, facturación, facturation, rechnungs',
  shipping: 'shipping, envío, livraison, liefer',
  property: 'property, site, service',
  other: `other, secondary, alternate, alternative, alt, additional, otro, otra, secundario, autre,
    secondaire, andere, weitere, weiteres, sekundäre, outro, altro, अन्य, 其他, その他, آخر`,
};

const ADDRESS_QUALIFIERS = `address, adr, dirección, adresse, endereço, indirizzo, पता, 地址, 住所,
  アドレス, عنوان`;

/** Words that can accompany one field, as in "Phone Number" or "Company Name". */
export const FIELD_QUALIFIERS: Partial<Record<CsvField, string>> = {
  phone: `number, numbers, no, num, nr, n, direct, day, daytime, evening, car, número, fijo, fixe,
    nummer, fixo, fisso, नंबर, संख्या, 号码, 号, 番号, رقم`,
  email: `${ADDRESS_QUALIFIERS}, addresses, id, आईडी`,
  company: 'name, nombre, nom, nome, नाम, 名称, 名, اسم',
  address: 'adr, line, full, formatted, postal, postale, línea, ligne, zeile, hausnummer, nr, und',
  city: ADDRESS_QUALIFIERS,
  region: `${ADDRESS_QUALIFIERS}, or, o`,
  postalCode: ADDRESS_QUALIFIERS,
  country: ADDRESS_QUALIFIERS,
};

/** A column with one of these in its header is never mapped from its values. */
export const EXCLUDED_HEADER_WORDS = `fax, facsimile, फ़ैक्स, 传真, ファックス, ファクス, فاكس, pager,
  owner, assistant, manager, assigned, created, modified, account, order, invoice, policy, ssn`;
