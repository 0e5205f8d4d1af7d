{{/* The argument of each template is an appealPage. */}}
{{define "actionForm"}}
{{$hasNoAssignees := and (eq .Action "reassign") (not .Assignees)}}
{{$isAllowed := and (.Allows .Action) (not $hasNoAssignees)}}
<form class="card stack highlighted no-print" method="post" action="/admin/appeals/{{.Appeal.ID}}/{{.Action}}"
  {{- if .IsClosing}} enctype="multipart/form-data"{{end}}>
  <div class="stack tight">
    <h2{{if .Draft.Text}} data-unsaved{{end}}>{{t (print "appeal." .Action ".title")}}</h2>
    {{if $isAllowed}}<p>{{t (print "appeal." .Action ".hint")}}</p>{{end}}
  </div>
  {{template "actionErrors" .}}
  <input type="hidden" name="version" value="{{.Appeal.Version}}">
  {{if .IsClosing}}
    {{template "replyFields" .}}
  {{else if $hasNoAssignees}}
    <p>{{t "appeal.noAssignees"}}</p>
  {{else if eq .Action "reassign"}}
    {{template "select" newField .Form "assignee" "appeal.field.newAssignee" "choices" .Assignees "blank" (t "appeal.chooseAssignee") "required" true "autofocus" true}}
  {{else}}
    {{template "textarea" newField .Form "reason" "appeal.field.reason" "rows" 4 "required" true "autofocus" true}}
    {{if eq .Action "extend"}}
      {{template "input" newField .Form "days" "appeal.field.days" "type" "number" "min" 1 "max" .MaxExtensionDays "required" true "hint" (t "appeal.daysHint" "Max" .MaxExtensionDays)}}
    {{end}}
  {{end}}
  <div class="row">
    {{if $isAllowed}}
      <button class="button primary{{if eq .Action "retract"}} danger{{end}}">{{if .IsClosing}}{{t "appeal.preview"}}{{else}}{{t (print "appeal." .Action ".submit")}}{{end}}</button>
    {{end}}
    <a class="button quiet" href="/admin/appeals/{{.Appeal.ID}}">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}

{{define "actionErrors"}}
{{if .Form.GetError "version"}}
  <p class="notice warning" role="alert" data-unsaved>{{template "icon" "alert"}}<span>{{.Form.GetError "version"}} {{or (.Form.GetError "") (t "appeal.checkAndRepeat")}}</span></p>
{{else}}
  {{template "formErrors" .Form}}
{{end}}
{{end}}

{{define "replyFields"}}
{{$isRedirect := eq .Action "redirect"}}
{{if $isRedirect}}{{template "officeInput" newField .Form "office" "appeal.field.redirectTo" "required" true "autofocus" true}}{{end}}
{{template "textarea" newField .Form "text" (print "appeal." .Action ".text") "rows" 10 "required" true "autofocus" (not $isRedirect)}}
{{if .Draft.File.FileName}}
<div class="stack tight">
  <input type="hidden" name="stagedFileId" value="{{.Draft.File.ID}}">
  {{template "file" .Draft.File}}
  {{template "checkbox" newField .Form "removeFile" "appeal.field.removeFile"}}
</div>
{{end}}
{{$label := "appeal.field.file"}}
{{if .Draft.File.FileName}}{{$label = "appeal.field.replaceFile"}}{{end}}
{{template "fileInput" newField .Form "file" $label "optional" true "accept" ".pdf,.jpg,.jpeg,.png,.docx" "maxBytes" .MaxFileBytes "hint" (t "appeal.fileHint" "Limit" (formatBytes .MaxFileBytes))}}
{{end}}

{{define "actionButtons"}}
{{range .Actions}}
  {{if eq . "register" "review"}}
    <form class="stack" method="post" action="/admin/appeals/{{$.Appeal.ID}}/{{.}}">
      <input type="hidden" name="version" value="{{$.Appeal.Version}}">
      <button class="button primary">{{t (print "appeal." . ".button")}}</button>
    </form>
  {{else if ne . $.Action}}
    <a class="button{{if and (eq . "answer") (not $.Action)}} primary{{else if eq . "reject" "retract"}} danger{{end}}" href="/admin/appeals/{{$.Appeal.ID}}/{{.}}">{{t (print "appeal." . ".button")}}</a>
  {{end}}
{{end}}
{{end}}
