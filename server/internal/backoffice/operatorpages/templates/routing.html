{{define "title"}}{{t "routing.title"}}{{end}}

{{define "content"}}
<div class="page-header"><h1>{{t "routing.title"}}</h1></div>

<form class="card stack narrow" method="post">
  <h2>{{t "routing.extremism"}}</h2>
  <p>{{t "routing.extremismIntro"}}</p>
  {{template "formErrors" .}}
  {{template "officeInput" newField . "officeId" "routing.office" "optional" true "hint" (t "routing.officeHint")}}
  <div class="row"><button class="button primary">{{t "common.save"}}</button></div>
</form>

<section class="card stack narrow">
  <h2>{{t "routing.others"}}</h2>
  <p>{{t "routing.othersIntro"}}</p>
</section>
{{end}}
