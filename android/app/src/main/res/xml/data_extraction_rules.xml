<!--
  The journal is private, so nothing goes to a cloud backup. A direct transfer
  to a new phone stays allowed: it is a guest's only way to keep their marks.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
</data-extraction-rules>
