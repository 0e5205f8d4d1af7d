{{define "title"}}{{t "operator.title"}}{{end}}

{{define "content"}}
<div class="page-header">
  <div>
    <h1>{{t "operator.title"}}</h1>
    <p>{{t "operator.intro"}}</p>
  </div>
</div>

<form class="stack" method="post">
  {{template "formErrors" .}}
  <div class="card grid">
    {{template "input" newField . "nameRu" "operator.nameRu" "required" true}}
    {{template "input" newField . "nameEn" "operator.nameEn" "required" true}}
  </div>
  <section class="card stack">
    <div class="stack tight"><h2>{{t "operator.consent"}}</h2><p>{{t "operator.consentHint"}}</p></div>
    <div class="grid">
      {{template "textarea" newField . "consentTextRu" "operator.consentRu" "rows" 12 "required" true}}
      {{template "textarea" newField . "consentTextEn" "operator.consentEn" "rows" 12 "required" true}}
    </div>
  </section>
  <section class="card stack">
    <div class="stack tight"><h2>{{t "operator.notice"}}</h2><p>{{t "operator.noticeHint"}}</p></div>
    <div class="grid">
      {{template "textarea" newField . "privacyNoticeRu" "operator.noticeRu" "rows" 12 "required" true}}
      {{template "textarea" newField . "privacyNoticeEn" "operator.noticeEn" "rows" 12 "required" true}}
    </div>
  </section>
  <div class="row"><button class="button primary">{{t "common.save"}}</button></div>
</form>
{{end}}
