{{define "printToolbar"}}
<div class="row spread narrow no-print">
  <a class="button quiet" href="/admin/appeals/{{.Appeal.ID}}">{{template "icon" "back"}}{{t "appeal.backToAppeal"}}</a>
  <button class="button primary" type="button" data-print>{{template "icon" "print"}}{{t "appeal.print"}}</button>
</div>
{{end}}
