-- The body that runs this installation. The table has exactly one row.
CREATE TABLE operator (
    is_singleton        boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    name_ru             text NOT NULL,
    name_en             text NOT NULL,
    privacy_notice_ru   text NOT NULL,
    privacy_notice_en   text NOT NULL,
    -- NULL routes extremism reports to the federal office.
    extremism_office_id uuid REFERENCES offices (id),
    -- False until an admin has saved the texts.
    is_configured       boolean NOT NULL DEFAULT false
);

-- The recipient of extremism reports: the designated office while it is open, or the federal one.
CREATE VIEW extremism_office AS
SELECT coalesce(
    (SELECT o.id FROM operator JOIN offices o ON o.id = operator.extremism_office_id WHERE o.is_active),
    (SELECT id FROM federal_office)) AS id;

-- A version is never changed or deleted: an appeal names the one that its sender accepted.
CREATE TABLE consent_texts (
    version integer PRIMARY KEY,
    text_ru text NOT NULL,
    text_en text NOT NULL
);

CREATE TABLE topics (
    id        text PRIMARY KEY,
    title_ru  text NOT NULL,
    title_en  text NOT NULL,
    position  integer NOT NULL,
    is_active boolean NOT NULL DEFAULT true
);

INSERT INTO topics (id, title_ru, title_en, position) VALUES
    ('serviceFamily', 'Защита прав участников военных операций и членов их семей',
        'Service participant and family rights', 10),
    ('minors', 'Нарушение прав несовершеннолетних', 'Minors'' rights', 20),
    ('other', 'Другие вопросы', 'Other issues', 100);

INSERT INTO consent_texts (version, text_ru, text_en) VALUES (1,
$$Я даю оператору приложения «Отклик» и органу, которому адресовано обращение, согласие на обработку моих персональных данных: фамилии, имени и отчества, почтового адреса, адреса электронной почты, номера телефона, а также сведений в тексте обращения и приложенных файлах.

Данные нужны, чтобы зарегистрировать и рассмотреть обращение и направить мне ответ. Их можно собирать, хранить и использовать для этой цели, а также передавать другому государственному органу, если вопрос относится к его компетенции.

Согласие действует до окончания срока хранения обращения. Я могу отозвать его письменным заявлением оператору. Уже поданное обращение и после этого хранится по правилам делопроизводства.$$,
$$I consent to the processing of my personal data by the operator of Otklik and by the body that my appeal is addressed to: my name, postal address, e-mail address and phone number, and the information in the appeal and its files.

The data is needed to register and consider the appeal and to send me the answer. It may be collected, stored and used for that purpose, and passed to another government body if the matter is within that body's competence.

This consent lasts for as long as the appeal must be kept. I can withdraw it by writing to the operator. An appeal that I have already filed is still kept under the record-keeping rules.$$);

INSERT INTO operator (name_ru, name_en, privacy_notice_ru, privacy_notice_en) VALUES (
'Прокуратура',
'The Prosecution Service',
$$Что мы храним. Адрес электронной почты, ваши обращения с файлами и ответами, записи на приём, подписки на проверки, уведомления и результаты викторины. Черновики и избранное остаются на вашем телефоне. Ваше местоположение на сервер не передаётся.

Кто это видит. Обращение читают сотрудники органа, которому оно адресовано или перенаправлено, и вышестоящих органов. Каждый просмотр записывается в журнал. В письмах об обращении указаны только его номер и статус.

Что вы можете сделать. В настройках можно скачать все свои данные, выйти на всех устройствах и удалить профиль.

Что остаётся после удаления. Поданные обращения отделяются от профиля и хранятся в архиве в течение установленного срока, затем удаляются вместе с файлами. Ответ на незакрытое обращение придёт по почте.$$,
$$What we keep. Your e-mail address, your appeals with their files and replies, appointments, inspection subscriptions, notifications and quiz results. Drafts and favorites stay on your phone. Your location is not sent to the server.

Who sees it. An appeal is read by officers of the body that it is addressed or redirected to, and of the bodies above it. Each view is logged. E-mail about an appeal shows only its number and status.

What you can do. In Settings you can download all your data, sign out on all devices and delete your account.

What remains after deletion. Filed appeals are detached from the account and archived for the required period, then deleted with their files. The answer to an open appeal is sent by post.$$);
