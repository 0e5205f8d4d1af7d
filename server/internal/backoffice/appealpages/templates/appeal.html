{{define "title"}}{{t "appeal.title" "Number" .Appeal.RegistrationNo}}{{end}}

{{define "content"}}
{{template "backLink" buildMap "href" "/admin/appeals" "label" "queue.title"}}
<div class="page-header">
  <div>
    <div class="row"><h1>{{t "appeal.heading"}} <span class="nowrap">{{t "appeal.number" "Number" .Appeal.RegistrationNo}}</span></h1> {{template "statusChip" .Appeal.Status}} {{template "markChips" .Appeal}}</div>
    <p>{{template "summaryLine" .}}</p>
  </div>
</div>

<div class="row spread no-print">
  <div class="row">{{template "actionButtons" .}}</div>
  <div class="row">
    {{if .Appeal.Reply}}<a class="button quiet" href="/admin/appeals/{{.Appeal.ID}}/letter">{{template "icon" "mail"}}{{t "appeal.printReply"}}</a>{{end}}
    <a class="button quiet" href="/admin/appeals/{{.Appeal.ID}}/print">{{template "icon" "print"}}{{t "appeal.printView"}}</a>
  </div>
</div>

{{$isButtonAction := eq .Action "register" "review"}}
{{if $isButtonAction}}{{template "actionErrors" .}}{{end}}
{{if .Appeal.IsArchived}}<p class="notice warning">{{template "icon" "mail"}}{{t "appeal.replyByPostHint"}}</p>{{end}}
{{template "linkNotices" .Links}}

<div class="columns">
  <div class="stack">
    <section class="card stack">{{template "appealText" .}}</section>
    {{if and .Action (not $isButtonAction)}}{{template "actionForm" .}}{{end}}
  </div>
  <div class="stack">
    <section class="card stack">
      <h2>{{t "appeal.handling"}}</h2>
      <dl class="details">{{template "handlingDetails" .}}</dl>
    </section>
    <section class="card stack">
      <h2>{{t "appeal.applicant"}}</h2>
      <dl class="details">{{template "applicantDetails" .Appeal}}</dl>
    </section>
  </div>
  <section class="card stack">{{template "timeline" .}}</section>
</div>
{{end}}
